import { readDoc } from './readDoc';
import { serveReader } from './readerProtocol';

await serveReader(readDoc);
