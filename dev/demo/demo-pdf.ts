/** Returns a one-page A4 PDF. The text must be ASCII without parentheses or backslashes. */
export function renderDemoPdf(title: string, lines: string[]): Buffer {
  const drawing = [
    '0.12 0.25 0.69 rg 0 742 595 100 re f',
    `BT 1 g /F1 28 Tf 56 780 Td (${title}) Tj ET`,
    `BT 0.1 g /F1 16 Tf 28 TL 56 710 Td ${lines.map(line => `(${line}) '`).join(' ')} ET`,
  ].join('\n');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
