const message = 'Hermes does not implement this API, although Node, which runs the tests, does.';

/** Bans the standard APIs that the phone's JavaScript engine lacks or implements incorrectly. */
export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'TextDecoder', 'structuredClone', 'crypto'].map(name => ({ name, message })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: 'React Native misparses custom schemes, IPv6 hosts and query values.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'throwIfAborted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'ListFormat', message },
    { object: 'Intl', property: 'Segmenter', message },
    { object: 'AbortSignal', property: 'timeout', message },
    { object: 'AbortSignal', property: 'any', message },
  ],
};
