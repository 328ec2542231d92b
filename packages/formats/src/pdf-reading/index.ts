export * from './open-pdf';
