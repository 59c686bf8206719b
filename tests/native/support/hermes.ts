// Node has these and a phone's engine cannot be counted on to, so the app and its libraries run here without them.
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const missing = [
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Set.prototype, ['difference', 'intersection', 'isSubsetOf', 'isSupersetOf', 'union']],
  [
    iterators,
    ['drop', 'every', 'filter', 'find', 'flatMap', 'forEach', 'map', 'reduce', 'some', 'take', 'toArray'],
  ],
];

for (const [owner, names] of missing) names.forEach((name) => Reflect.deleteProperty(owner, name));
