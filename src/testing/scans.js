/** Saved scans as storage holds them, one a minute; scan N prices one dish at N baht. */
export const storedScans = count =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => {
      const amount = index + 1;
      const scan = {
        format: 1,
        id: `scan-${amount}`,
        createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
        sourceCurrency: 'THB',
        targetCurrency: 'EUR',
        rateUsed: 0.025,
        rateDate: '2025-12-31',
        imageThumbPath: null,
        width: 900,
        height: 1600,
        items: [
          {
            originalText: `Pad Thai ${amount}`,
            label: 'Pad Thai',
            translatedText: null,
            amount,
            currency: 'THB',
            converted: Math.round(amount * 2.5) / 100,
            rate: 0.025,
            qualifiers: [],
            box: {x: 500, y: 700, width: 200, height: 80},
            edited: false,
            incomplete: false,
            guess: null,
          },
        ],
        lines: [],
      };
      return [`${scan.createdAt}/${scan.id}`, JSON.stringify(scan)];
    }),
  );
