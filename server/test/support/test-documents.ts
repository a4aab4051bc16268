/**
 * Returns a PDF with one page for each entry of `pages`. A page is blue with a red top left
 * quarter, before its `rotation` is applied. pdfium rebuilds the missing cross-reference table.
 */
export function createPdf(pages = [{}], trailerEntries = '') {
  const pageObjects = pages.flatMap(({ width = 200, height = 100, rotation = 0 }, index) => {
    const drawing = `0 0 1 rg 0 0 ${width} ${height} re f 1 0 0 rg 0 ${height / 2} ${width / 2} ${height / 2} re f`;
    return [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Rotate ${rotation}/Contents ${4 + 2 * index} 0 R>>`,
      `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    ];
  });
  const pageReferences = pages.map((_page, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pageReferences}]>>`,
    ...pageObjects,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R${trailerEntries}>>\n%%EOF\n`);
}

/** Polls the preview as the app does, and returns the first response that is not a 202. */
export async function waitForPreview(client, fileItemId) {
  let response;
  do {
    response = await client.get(`/files/${fileItemId}/preview`);
  } while (response.status === 202);
  return response;
}
