import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { createTemporaryDirectory } from '../../server/test/support/temporary-directory';

/** Returns a .pptx file, written by LibreOffice, with one slide for each background color. */
export async function createPresentation(slideColors) {
  const styles = slideColors.map(
    (color, index) => `<style:style style:name="slide${index}" style:family="drawing-page">
      <style:drawing-page-properties draw:fill="solid" draw:fill-color="${color}"/>
    </style:style>`,
  );
  const slides = slideColors.map((_color, index) => `<draw:page draw:style-name="slide${index}"/>`);
  const directory = await createTemporaryDirectory();
  await fs.writeFile(
    path.join(directory, 'slides.fodp'),
    `<?xml version="1.0" encoding="UTF-8"?>
    <office:document xmlns:office="urn:oasis:names:tc:opendocument:xmlns:office:1.0"
      xmlns:style="urn:oasis:names:tc:opendocument:xmlns:style:1.0"
      xmlns:draw="urn:oasis:names:tc:opendocument:xmlns:drawing:1.0"
      office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.presentation">
      <office:automatic-styles>${styles.join('')}</office:automatic-styles>
      <office:body><office:presentation>${slides.join('')}</office:presentation></office:body>
    </office:document>`,
  );
  const profileArgument = `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`;
  await execa('soffice', [profileArgument, '--headless', '--convert-to', 'pptx', 'slides.fodp'], {
    cwd: directory,
  });
  return fs.readFile(path.join(directory, 'slides.pptx'));
}
