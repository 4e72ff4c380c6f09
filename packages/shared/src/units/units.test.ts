import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  distance,
  formatChange,
  formatNumber,
  oneRepMax,
  parseMinutes,
  parseNumber,
  parseWholeNumber,
  weight,
} from '.';

describe('quantities', () => {
  it('shows 100 kg as 220.5 lb, and as 100 kg again', () => {
    expect(weight.format(100, 'lb')).toBe('220.5 lb');
    expect(weight.format(100, 'kg')).toBe('100 kg');
  });

  it('gives every estimated 1RM one decimal', () => {
    const shown = [96.25, 99.17, 140, 1000].map((kg) => oneRepMax.format(kg, 'kg'));
    expect(shown).toEqual(['96.3 kg', '99.2 kg', '140.0 kg', '1,000.0 kg']);
    expect(oneRepMax.change(weight.toStored(1, 'lb'), 'lb')).toEqual({ value: '+1.0', unit: 'lb' });
  });

  it('reads back any load made of plates exactly as it was typed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 4000 }),
        fc.constantFrom('kg', 'lb'),
        (quarters, units) => {
          expect(weight.shown(weight.toStored(quarters / 4, units), units)).toBe(quarters / 4);
        },
      ),
      { seed: 1, examples: [[900, 'lb']] },
    );
  });

  it('takes lb to mean miles too', () => {
    expect(distance.format(5, 'lb')).toBe('3.11 mi');
  });

  it('groups thousands and signs changes', () => {
    expect(formatNumber(1234567.8912, 4)).toBe('1,234,567.8912');
    expect([2.5, -2.5, -0.01].map((value) => formatChange(value))).toEqual(['+2.5', '−2.5', '0']);
  });
});

describe('typed numbers', () => {
  it.each([
    ['102,5', 102.5],
    [' 102.5 ', 102.5],
    ['.5', 0.5],
    ['60.', 60],
    ['0', 0],
    ['0,125', 0.125],
    ['', undefined],
  ])('reads %j', (text, value) => {
    expect(parseNumber(text)).toEqual({ value });
  });

  it.each([
    ['1,000', 'ambiguous'],
    ['-5', 'negative'],
    ['1e3', 'Enter a number'],
    ['1.2.3', 'Enter a number'],
  ])('says what is wrong with %j', (text, problem) => {
    expect(parseNumber(text).problem).toContain(problem);
  });

  it('refuses half a rep', () => {
    expect(parseWholeNumber('5,5').problem).toBe('Enter a whole number.');
  });

  it.each([
    ['45', 45],
    ['24:30', 24.5],
    [' 1:05:00', 65],
  ])('reads the duration %j', (text, value) => {
    expect(parseMinutes(text)).toEqual({ value });
  });

  it('refuses 75 seconds in a time', () => {
    expect(parseMinutes('24:75').problem).toContain('24:30');
  });
});
