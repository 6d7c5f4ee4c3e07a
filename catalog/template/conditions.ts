export { describeConditions } from '../finding/describeQuery';
