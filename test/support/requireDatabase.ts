export { requireDatabaseServer as default } from '../../dev/databases';
