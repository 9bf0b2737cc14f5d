import { readTxt } from './readTxt';
import { serveReader } from './readerProtocol';

await serveReader(readTxt);
