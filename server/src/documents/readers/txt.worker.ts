import { serveReader } from './readerProtocol';
import { readTxt } from './readTxt';

await serveReader(readTxt);
