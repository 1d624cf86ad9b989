export { createCompanion, type Companion, type CompanionOptions } from './companion.ts';
