export { OperatorError } from '@homestow/runtime';
