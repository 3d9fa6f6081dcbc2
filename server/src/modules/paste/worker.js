import { createParserTask } from '../eventBatches/parserPool.js';
import { parsePastedText } from './parser/index.js';

export default createParserTask(parsePastedText);
