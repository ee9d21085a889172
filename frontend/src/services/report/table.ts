import { type Content, type Html, html } from './html';

export interface TableColumn {
  heading: Content;
  widthPercent: number;
  align?: 'right';
}

function renderHeading({ heading, widthPercent, align }: TableColumn): Html {
  return html`<th class="${align}" style="width: ${widthPercent}%">${heading}</th>`;
}

function renderRow(columns: TableColumn[], row: Content[]): Html {
  const cells = columns.map(({ align }, index) => html`<td class="${align}">${row[index]}</td>`);
  return html`<tr>
    ${cells}
  </tr>`;
}

export function renderTable(columns: TableColumn[], rows: Content[][]): Html {
  return html`<table class="bordered">
    <thead>
      <tr>
        ${columns.map(renderHeading)}
      </tr>
    </thead>
    ${rows.map((row) => renderRow(columns, row))}
  </table>`;
}
