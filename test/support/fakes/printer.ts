import type { Printer, PrintJob } from '@/services/ports/printer';

export function fakePrinter(): Printer & { shared: PrintJob[] } {
  const shared: PrintJob[] = [];
  return {
    shared,
    async sharePdf(job, signal) {
      if (!signal.aborted) shared.push(job);
    },
  };
}
