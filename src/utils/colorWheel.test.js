import {findStopAtPoint, getWheelColor, getWheelPoint} from './colorWheel';

const WHEEL = {center: 120, radius: 100};

describe.each([
  [
    {x: 220, y: 120},
    {hue: 0, saturation: 100},
  ],
  [
    {x: 120, y: 170},
    {hue: 90, saturation: 50},
  ],
  [
    {x: 95, y: 120},
    {hue: 180, saturation: 25},
  ],
  [
    {x: 120, y: 20},
    {hue: 270, saturation: 100},
  ],
  [
    {x: 120, y: 120},
    {hue: 0, saturation: 0},
  ],
])('point %j with color %j', (point, color) => {
  test('converts the point to the color', () => {
    expect(getWheelColor(WHEEL, point)).toEqual(color);
  });

  test('converts the color to the point', () => {
    expect(getWheelPoint(WHEEL, color)).toEqual({
      x: expect.closeTo(point.x),
      y: expect.closeTo(point.y),
    });
  });
});

test('clamps a point outside the wheel to full saturation', () => {
  expect(getWheelColor(WHEEL, {x: -500, y: 120})).toEqual({
    hue: 180,
    saturation: 100,
  });
});

describe('findStopAtPoint', () => {
  const outerStop = {hue: 0, saturation: 100};
  const innerStop = {hue: 0, saturation: 80};
  const stops = [outerStop, innerStop, {...outerStop}];

  test('returns the nearest stop', () => {
    expect(findStopAtPoint(WHEEL, stops, {x: 205, y: 120})).toBe(innerStop);
  });

  test('returns the first of two identical stops', () => {
    expect(findStopAtPoint(WHEEL, stops, {x: 220, y: 125})).toBe(outerStop);
  });

  test('returns null far from every stop', () => {
    expect(findStopAtPoint(WHEEL, stops, {x: 120, y: 120})).toBeNull();
  });
});
