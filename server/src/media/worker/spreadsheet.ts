import { escapeXml } from '../../xml';

const CHARACTER_WIDTH_MM = 2.2;
const CELL_PADDING_MM = 5;
const MAX_COLUMN_WIDTH_MM = 100;
const PAGE_MARGIN_MM = 8;
const MIN_PAGE_WIDTH_MM = 120;
const MAX_PAGE_DIMENSION_MM = 500;

const NAMESPACE_PREFIX = 'urn:oasis:names:tc:opendocument:xmlns';

function getColumnWidths(rows: string[][]): number[] {
  const characterCounts: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      characterCounts[index] = Math.max(characterCounts[index] ?? 1, cell.length);
    });
  }
  return characterCounts.map(count =>
    Math.min(Math.ceil(count * CHARACTER_WIDTH_MM + CELL_PADDING_MM), MAX_COLUMN_WIDTH_MM),
  );
}

function formatCell(cell: string): string {
  const paragraphs = cell.split('\n').map(line => `<text:p>${escapeXml(line)}</text:p>`);
  return `<table:table-cell table:style-name="cell" office:value-type="string">${paragraphs.join('')}</table:table-cell>`;
}

function formatRow(row: string[]): string {
  return `<table:table-row>${row.map(formatCell).join('')}</table:table-row>`;
}

function formatColumnStyle(widthMm: number, index: number): string {
  return `<style:style style:name="column${index}" style:family="table-column">
    <style:table-column-properties style:column-width="${widthMm}mm"/>
  </style:style>`;
}

/** Returns a flat OpenDocument spreadsheet whose page is as wide as the table. */
export function formatSpreadsheet(rows: string[][]): string {
  const columnWidths = getColumnWidths(rows);
  // The additional millimetre keeps rounding from moving the last column to its own page.
  const requiredWidth = columnWidths.reduce((sum, width) => sum + width, 2 * PAGE_MARGIN_MM + 1);
  const pageWidth = Math.min(Math.max(requiredWidth, MIN_PAGE_WIDTH_MM), MAX_PAGE_DIMENSION_MM);
  const pageHeight = Math.min(Math.round(pageWidth * Math.SQRT2), MAX_PAGE_DIMENSION_MM);

  return `<?xml version="1.0" encoding="UTF-8"?>
<office:document office:version="1.3" office:mimetype="application/vnd.oasis.opendocument.spreadsheet"
  xmlns:office="${NAMESPACE_PREFIX}:office:1.0" xmlns:style="${NAMESPACE_PREFIX}:style:1.0"
  xmlns:table="${NAMESPACE_PREFIX}:table:1.0" xmlns:text="${NAMESPACE_PREFIX}:text:1.0"
  xmlns:fo="${NAMESPACE_PREFIX}:xsl-fo-compatible:1.0">
  <office:automatic-styles>
    ${columnWidths.map(formatColumnStyle).join('')}
    <style:style style:name="cell" style:family="table-cell">
      <style:table-cell-properties fo:border="0.5pt solid #cbd5e1" fo:padding="1.2mm"
        fo:wrap-option="wrap" style:vertical-align="top"/>
    </style:style>
    <style:page-layout style:name="page">
      <style:page-layout-properties fo:page-width="${pageWidth}mm" fo:page-height="${pageHeight}mm"
        fo:margin-top="${PAGE_MARGIN_MM}mm" fo:margin-bottom="${PAGE_MARGIN_MM}mm"
        fo:margin-left="${PAGE_MARGIN_MM}mm" fo:margin-right="${PAGE_MARGIN_MM}mm"
        style:print-page-order="ltr"/>
    </style:page-layout>
  </office:automatic-styles>
  <office:master-styles>
    <style:master-page style:name="Default" style:page-layout-name="page">
      <style:header style:display="false"/>
      <style:footer style:display="false"/>
    </style:master-page>
  </office:master-styles>
  <office:body><office:spreadsheet><table:table table:name="Table">
    ${columnWidths.map((_, index) => `<table:table-column table:style-name="column${index}"/>`).join('')}
    ${rows.map(formatRow).join('')}
  </table:table></office:spreadsheet></office:body>
</office:document>`;
}
