import { readDocx } from './readDocx';
import { serveReader } from './readerProtocol';

await serveReader(readDocx);
