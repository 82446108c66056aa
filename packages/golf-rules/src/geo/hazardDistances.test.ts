import { describe, expect, it } from 'vitest';

import { calculateHazardDistances, findHazardsInPlay } from './hazardDistances';
import { buildPoint, buildRectangle } from '../../test';

const TEE = buildPoint(0, 0);
const GREEN = buildPoint(0, 400);
const LINE = [TEE, GREEN];
const FAIRWAY_BUNKER = [buildRectangle({ west: 10, east: 14, south: 220, north: 240 })];

describe('findHazardsInPlay', () => {
  it('leaves out a pond far from the line of play', () => {
    const pond = [buildRectangle({ west: 60, east: 120, south: 200, north: 260 })];

    expect(findHazardsInPlay('water', [pond], LINE)).toEqual([]);
  });
});

describe('calculateHazardDistances', () => {
  it('measures a bunker to its nearest and farthest edge', () => {
    const hazards = findHazardsInPlay('bunker', [FAIRWAY_BUNKER], LINE);

    expect(calculateHazardDistances(TEE, GREEN, hazards)).toMatchObject([
      { kind: 'bunker', side: 'right', reachYards: 220, carryYards: 240 },
    ]);
  });

  it('measures a diagonal creek where the shot crosses it', () => {
    const creek = [
      [buildPoint(-100, 50), buildPoint(100, 250), buildPoint(100, 262), buildPoint(-100, 62)],
    ];
    const hazards = findHazardsInPlay('water', [creek], LINE);

    expect(calculateHazardDistances(TEE, GREEN, hazards)).toMatchObject([
      { side: 'ahead', reachYards: 150, carryYards: 162 },
    ]);
  });

  it('ends the carry at an island green', () => {
    const lake = [
      buildRectangle({ west: -80, east: 80, south: 300, north: 480 }),
      buildRectangle({ west: -15, east: 15, south: 385, north: 415 }),
    ];
    const hazards = findHazardsInPlay('water', [lake], LINE);

    expect(calculateHazardDistances(buildPoint(0, 260), GREEN, hazards)).toMatchObject([
      { reachYards: 40, carryYards: 125 },
    ]);
  });

  it('gives no carry for water that is too long to carry', () => {
    const lake = [buildRectangle({ west: -90, east: -10, south: 200, north: 420 })];
    const hazards = findHazardsInPlay('water', [lake], LINE);

    expect(calculateHazardDistances(TEE, GREEN, hazards)).toMatchObject([
      { side: 'left', reachYards: 200, carryYards: null },
    ]);
  });

  it('leaves out a bunker that the golfer has passed', () => {
    const hazards = findHazardsInPlay('bunker', [FAIRWAY_BUNKER], LINE);

    expect(calculateHazardDistances(buildPoint(0, 280), GREEN, hazards)).toEqual([]);
  });

  it('leaves out a bunker that no shot can reach', () => {
    const greensideBunker = [buildRectangle({ west: 15, east: 25, south: 385, north: 400 })];
    const hazards = findHazardsInPlay('bunker', [greensideBunker], LINE);

    expect(calculateHazardDistances(TEE, GREEN, hazards)).toEqual([]);
  });
});
