import { write, type LogSeverity } from 'firebase-functions/logger';
import type { LogFields, Logger } from './logger';

function createWriter(severity: LogSeverity): (event: string, fields: LogFields) => void {
  return (event, fields) => write({ ...fields, severity, message: event, event });
}

export const cloudLogger: Logger = {
  info: createWriter('INFO'),
  warn: createWriter('WARNING'),
  error: createWriter('ERROR'),
};
