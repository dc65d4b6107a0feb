export { phone } from './phone';
export { samplePdf, samplePhoto } from './sampleFiles';
export { STAND_IN_CODE, withStandIn } from './standIn';
