// What the app and the server agree on. Everything here also runs on the phone.
export * from './api.js';
export * from './code.js';
export * from './name.js';
export * from './refusal.js';
