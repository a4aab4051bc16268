import { escapeXml } from '../../../xml';

/** A JPEG of up to 4096 pixels a side. The flags mean interactive transfer and DLNA 1.5. */
const CONTENT_FEATURES = `DLNA.ORG_PN=JPEG_LRG;DLNA.ORG_OP=01;DLNA.ORG_FLAGS=${'009'.padEnd(32, '0')}`;

export const DLNA_IMAGE_HEADERS = {
  'transferMode.dlna.org': 'Interactive',
  'contentFeatures.dlna.org': CONTENT_FEATURES,
};

/** Returns the DIDL-Lite item without which LG TVs reject a URL. It omits the file's name. */
export function formatImageMetadata(imageUrl: string): string {
  return [
    '<DIDL-Lite xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/"',
    ' xmlns:dc="http://purl.org/dc/elements/1.1/"',
    ' xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/">',
    '<item id="1" parentID="0" restricted="1">',
    '<dc:title>Homestow</dc:title>',
    '<upnp:class>object.item.imageItem.photo</upnp:class>',
    `<res protocolInfo="http-get:*:image/jpeg:${CONTENT_FEATURES}">${escapeXml(imageUrl)}</res>`,
    '</item>',
    '</DIDL-Lite>',
  ].join('');
}
