export * as logger from 'firebase-functions/logger';
