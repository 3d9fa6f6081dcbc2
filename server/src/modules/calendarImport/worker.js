import { createParserTask } from '../eventBatches/parserPool.js';
import { parseCalendarFile } from './parser/index.js';

export default createParserTask(parseCalendarFile);
