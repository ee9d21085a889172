import type { Glossary } from '../types';
import { DUTCH } from './dutch';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import { POLISH } from './polish';
import { PORTUGUESE } from './portuguese';
import { SCANDINAVIAN } from './scandinavian';
import { SPANISH } from './spanish';

/** A label in a language with no glossary is classified from its taxonomy ids alone. */
export const FOREIGN_GLOSSARIES: Glossary[] = [
  FRENCH,
  GERMAN,
  SPANISH,
  ITALIAN,
  DUTCH,
  PORTUGUESE,
  POLISH,
  SCANDINAVIAN,
];
