import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { ErrorCode } from '@homestow/contract';
import { Eta } from 'eta';
import type { Response } from 'express';
import { getSourcePath } from '../../source-path';
import type { FilePage, GalleryPage } from './link-page.service';

const TEMPLATE_DIRECTORY = getSourcePath('features/share-links/templates');

interface ErrorText {
  title: string;
  message: string;
}

const DEFAULT_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  message: 'Try again in a few minutes.',
};

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
  link_unavailable: {
    title: 'Sorry, link no longer available',
    message: 'Ask the person who sent it for a new link.',
  },
  not_found: { title: 'This file is not available', message: 'The sender may have deleted it.' },
  forbidden: {
    title: 'This file can’t be downloaded',
    message: 'It may record where it was taken. Ask the sender to include locations in the link.',
  },
  file_corrupted: { title: 'This file is damaged', message: 'Please tell the sender.' },
  rendering_interrupted: {
    title: 'This file is being prepared',
    message: 'Try again in a few minutes.',
  },
  invalid_input: {
    title: 'This address isn’t right',
    message: 'Open the link again from the message that you received.',
  },
  rate_limited: { title: 'Too many requests', message: 'Wait a minute, then reload this page.' },
};

/** Renders the templates. They contain no script and refer to no other origin. */
export class PageRenderer {
  private readonly eta = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });
  private readonly styleSheet = fs.readFileSync(path.join(TEMPLATE_DIRECTORY, 'page.css'), 'utf8');
  private readonly contentSecurityPolicy = [
    "default-src 'none'",
    "img-src 'self' data:",
    "media-src 'self'",
    `style-src 'sha256-${createHash('sha256').update(this.styleSheet).digest('base64')}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  /** Open Graph needs absolute URLs, which start with `origin`. */
  sendPage(response: Response, page: GalleryPage | FilePage, origin: string): void {
    this.sendTemplate(response, page.template, { ...page, origin });
  }

  sendErrorPage(response: Response, code: ErrorCode): void {
    this.sendTemplate(response, 'error', ERROR_TEXTS[code] ?? DEFAULT_ERROR_TEXT);
  }

  private sendTemplate(response: Response, templateName: string, data: object): void {
    response
      .type('html')
      .set('Content-Security-Policy', this.contentSecurityPolicy)
      .send(this.eta.render(templateName, { ...data, styleSheet: this.styleSheet }));
  }
}
