import { loadDetector } from './loadDetector';

export default await loadDetector();
