// UNBUILT
import type { Printer } from '@/services/ports/printer';

export const browserPrinter: Printer = {};
