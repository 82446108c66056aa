import { describe, expect, it } from 'vitest';

import {
  ASH,
  buildCard,
  buildCourses,
  buildFacility,
  buildHoles,
  ELM,
  FIR,
  listMappedYards,
  listNames,
  OAK,
} from '../../test/builders';

const CLUB = buildFacility('Maple Golf Club');
const NORTH = [...OAK, ...ELM];
const SOUTH = [...ASH, ...FIR];

describe('one boundary with refs 1–18 twice', () => {
  const features = [CLUB, ...buildHoles(NORTH), ...buildHoles(SOUTH, { eastMeters: -1150 })];

  it('separates the courses by the walk from green to tee', () => {
    const courses = buildCourses(features);

    expect(courses.map(listMappedYards).sort()).toEqual([SOUTH, NORTH]);
  });

  it('gives both courses one club id', () => {
    const [first, second] = buildCourses(features);

    expect(first.clubId).not.toBeNull();
    expect(second.clubId).toBe(first.clubId);
  });

  it('names each course after the card that its pars and lengths match', () => {
    const cards = [
      buildCard('Maple Golf Club (South Course)', SOUTH),
      buildCard('Maple Golf Club North Course', NORTH),
    ];

    const courses = buildCourses(features, cards);

    expect(listNames(courses)).toEqual(['Maple Golf Club (North)', 'Maple Golf Club (South)']);
    expect(courses.map(listMappedYards)).toEqual([NORTH, SOUTH]);
  });

  it('leaves both courses unmapped when their cards cannot be told apart', () => {
    const cards = [
      buildCard('Maple Golf Club (North Course)', NORTH.toSorted().toReversed()),
      buildCard('Maple Golf Club (South Course)', SOUTH.toSorted().toReversed()),
    ];

    const courses = buildCourses(features, cards);

    expect(courses.map((course) => course.encodedGeometry)).toEqual([null, null]);
  });

  it('decodes refs that end in a course number, beside a real hole 12', () => {
    const concatenatedHoles = buildHoles(SOUTH, {
      eastMeters: -1150,
      getTags: (number) => ({ ref: `${number}2` }),
    });

    const courses = buildCourses([CLUB, ...buildHoles(NORTH), ...concatenatedHoles]);

    expect(courses[1].name).toBe('Maple Golf Club No. 2');
    expect(courses.map(listMappedYards)).toEqual([NORTH, SOUTH]);
  });
});

describe('two interleaved nines', () => {
  it('separates them by course tag', () => {
    const courses = buildCourses([
      CLUB,
      ...buildHoles(OAK, { getTags: () => ({ 'golf:course:name': 'The Lake Course' }) }),
      ...buildHoles(OAK, {
        eastMeters: 30,
        getTags: () => ({ 'golf:course:name': 'maple-gc-ridge' }),
      }),
    ]);

    expect(listNames(courses)).toEqual(['Maple Golf Club (Lake)', 'Maple Golf Club (Ridge)']);
    expect(courses.map(listMappedYards)).toEqual([OAK, OAK]);
  });

  it('leaves them unmapped when every link is ambiguous', () => {
    const courses = buildCourses([
      CLUB,
      ...buildHoles(OAK),
      ...buildHoles(OAK, { eastMeters: 30 }),
    ]);

    expect(courses).toMatchObject([{ name: 'Maple Golf Club', encodedGeometry: null }]);
  });
});

describe('a 27-hole club', () => {
  const features = [
    CLUB,
    ...buildHoles(ASH),
    ...buildHoles(ELM, { eastMeters: 600 }),
    ...buildHoles(OAK, { eastMeters: 1200 }),
  ];

  it('yields three nines for refs 1–9 three times', () => {
    expect(buildCourses(features).map(listMappedYards)).toEqual([ASH, ELM, OAK]);
  });

  it('yields three nines for refs 1–27', () => {
    const courses = buildCourses([
      CLUB,
      ...buildHoles([...OAK, ...ELM, ...ASH], { northMeters: -800 }),
    ]);

    expect(courses.map((course) => [course.name, listMappedYards(course)])).toEqual([
      ['Maple Golf Club (Holes 10–18)', ELM],
      ['Maple Golf Club (Holes 19–27)', ASH],
      ['Maple Golf Club (Holes 1–9)', OAK],
    ]);
  });

  it('names the nines from the cards of their combinations, one of them reversed', () => {
    const cards = [
      buildCard('Maple Golf Club (Elm Ash Course)', [...ASH, ...ELM]),
      buildCard('Maple Golf Club (Elm Live Oak Course)', [...ELM, ...OAK]),
      buildCard('Maple Golf Club (Live Oak Ash Course)', [...OAK, ...ASH]),
    ];

    const courses = buildCourses(features, cards);

    expect(listNames(courses)).toEqual([
      'Maple Golf Club (Ash)',
      'Maple Golf Club (Elm)',
      'Maple Golf Club (Live Oak)',
    ]);
    expect(courses.map(listMappedYards)).toEqual([ASH, ELM, OAK]);
  });
});

describe('a single course', () => {
  it('joins two nines numbered 1–9 in the order of the card', () => {
    const features = [CLUB, ...buildHoles(ELM), ...buildHoles(OAK, { eastMeters: 600 })];

    const courses = buildCourses(features, [buildCard('Maple Golf Club', NORTH)]);

    expect(courses.map(listMappedYards)).toEqual([NORTH]);
  });

  it('keeps a nine that its card plays twice as a nine with an 18-hole rating', () => {
    const [course] = buildCourses(
      [CLUB, ...buildHoles(OAK)],
      [buildCard('Maple Golf Club', [...OAK, ...OAK])],
    );

    expect(course.tees).toMatchObject([{ holeYards: OAK, rating: 72, ratedHoleCount: 18 }]);
  });

  it('continues past a missing hole', () => {
    const holes = buildHoles(NORTH).filter(({ properties }) => properties.ref !== '5');

    expect(buildCourses([CLUB, ...holes]).map(listMappedYards)).toEqual([NORTH.with(4, null)]);
  });

  it('includes the holes that lie outside its boundary', () => {
    const courses = buildCourses([
      buildFacility('Maple Golf Club', { radiusMeters: 600 }),
      ...buildHoles(NORTH),
    ]);

    expect(courses.map(listMappedYards)).toEqual([NORTH]);
  });

  it('imports a hole that two sources map once', () => {
    const courses = buildCourses([
      CLUB,
      ...buildHoles(NORTH),
      ...buildHoles(NORTH, { eastMeters: 1 }),
    ]);

    expect(courses.map(listMappedYards)).toEqual([NORTH]);
  });
});
