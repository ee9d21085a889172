// UNBUILT
import type { Printer } from '@/services/ports/printer';

export function fakePrinter(): Printer {
  return {};
}
