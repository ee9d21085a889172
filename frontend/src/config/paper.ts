/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 40 } as const;

/** The page as Chromium takes it, on Android and in a browser. Page numbers need version 131. */
export const PAGE_RULE = `<style>
  @page {
    size: ${PAPER.width}pt ${PAPER.height}pt;
    margin: ${PAPER.margin}pt;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; }
  }
</style>`;
