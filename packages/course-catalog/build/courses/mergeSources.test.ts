import { describe, expect, it } from 'vitest';

import {
  ASH,
  buildCard,
  buildCourses,
  buildFacility,
  buildHoles,
  calculatePar,
  ELM,
  FIR,
  listMappedYards,
  listNames,
  OAK,
} from '../../test/builders';

const YARDAGES = [...OAK, ...ELM];
const CLUB = buildFacility('Maple Golf & Country Club');
const MAPPED_CLUB = [CLUB, ...buildHoles(YARDAGES)];
const CARD = buildCard('Maple Golf Country Club', YARDAGES);

describe('distinct courses', () => {
  it('merges a boundary, a clubhouse and a card', () => {
    const clubhouse = buildFacility('Maple Golf Club', { radiusMeters: 20 });

    const courses = buildCourses([...MAPPED_CLUB, clubhouse], [CARD]);

    expect(courses).toMatchObject([
      { name: 'Maple Golf & Country Club', tees: [{ name: 'Blue' }] },
    ]);
  });

  it('merges a card whose position is 12 km off', () => {
    const courses = buildCourses(MAPPED_CLUB, [
      buildCard('Maple Country Club', YARDAGES, { eastMeters: 12_000 }),
    ]);

    expect(courses).toMatchObject([{ tees: [{ holeYards: YARDAGES }] }]);
  });

  it('drops the card of a club whose courses have their own', () => {
    const cards = [
      CARD,
      buildCard('Maple Country Club (Red Course)', YARDAGES),
      buildCard('Maple Country Club (Blue Course)', [...ASH, ...FIR]),
    ];

    expect(listNames(buildCourses([CLUB], cards))).toEqual([
      'Maple Golf & Country Club (Blue)',
      'Maple Golf & Country Club (Red)',
    ]);
  });

  it('keeps a town course and a country club of the same name apart', () => {
    const facilities = [
      buildFacility('Salem Country Club', { radiusMeters: 400 }),
      buildFacility('Salem Golf Course', { eastMeters: 900, radiusMeters: 400 }),
    ];

    expect(buildCourses(facilities)).toMatchObject([{ clubId: null }, { clubId: null }]);
  });

  it('drops a closed course with its holes and its card', () => {
    expect(
      buildCourses([buildFacility('Maple Country Club (closed)'), ...buildHoles(YARDAGES)], [CARD]),
    ).toEqual([]);
  });

  it('names holes without a facility after a card close by, even one with wrong figures', () => {
    const courses = buildCourses(buildHoles(YARDAGES), [
      buildCard('Maple Golf Club', [...ASH, ...FIR]),
    ]);

    expect(courses).toMatchObject([{ name: 'Maple Golf Club', tees: [] }]);
  });

  it('names holes without a facility after the nearest town', () => {
    expect(listNames(buildCourses(buildHoles(OAK)))).toEqual(['Course near Farmingdale']);
  });
});

describe('figures', () => {
  it('prefers a verified card to a scorecard', () => {
    const verifiedCard = { ...buildCard('Maple', YARDAGES.with(0, 385)), isVerified: true };

    const courses = buildCourses(MAPPED_CLUB, [CARD, verifiedCard]);

    expect(courses).toMatchObject([{ name: 'Maple', isVerified: true, tees: verifiedCard.tees }]);
  });

  it('takes par, stroke index and yardage from the map when there is no card', () => {
    const holes = buildHoles(OAK, {
      getTags: (number) => ({
        handicap: `${10 - number}`,
        'dist:white': `${OAK[number - 1] - 10} yd`,
      }),
    });

    const [course] = buildCourses([CLUB, ...holes]);

    expect(course.holes[1]).toMatchObject({ par: 5, strokeIndex: 8 });
    expect(course.tees).toMatchObject([{ name: 'White', totalYards: 3290, rating: null }]);
  });

  it('discards a card that the mapped lengths contradict', () => {
    const [course] = buildCourses(MAPPED_CLUB, [buildCard('Maple Country Club', [...ASH, ...FIR])]);

    expect(course.tees).toEqual([]);
    expect(course.holes.map((hole) => hole.par)).toEqual(YARDAGES.map(calculatePar));
  });

  it('keeps figures that a distant card repeats only where the map confirms them', () => {
    const [maple, willow] = buildCourses(MAPPED_CLUB, [
      CARD,
      buildCard('Willow Golf Club', YARDAGES, { eastMeters: 60_000 }),
    ]);

    expect(maple.tees).toHaveLength(1);
    expect(willow.tees).toEqual([]);
  });

  it('leaves a hole unmapped when its length contradicts the card', () => {
    const [course] = buildCourses([CLUB, ...buildHoles(YARDAGES.with(2, 400))], [CARD]);

    expect(listMappedYards(course)).toEqual(YARDAGES.with(2, null));
  });

  it('leaves a course unmapped when map and scorecard disagree on the order of the nines', () => {
    const courses = buildCourses([CLUB, ...buildHoles([...ELM, ...OAK])], [CARD]);

    expect(courses).toMatchObject([{ encodedGeometry: null, tees: CARD.tees }]);
  });

  it('renumbers swapped nines to match a verified card', () => {
    const [course] = buildCourses(
      [CLUB, ...buildHoles([...ELM, ...OAK])],
      [{ ...CARD, isVerified: true }],
    );

    expect(listMappedYards(course)).toEqual(YARDAGES);
  });
});

describe('towns', () => {
  it.each([
    ['Bethpage', 'Bethpage, NY'],
    ['Nassau County', 'Farmingdale, NY'],
    ['Buffalo', 'Farmingdale, NY'],
  ])('shows a course in Farmingdale that is listed in %s as %s', (city, expectedTown) => {
    const [course] = buildCourses([], [buildCard('Maple Golf Club', OAK, { city })]);

    expect(course.town).toBe(expectedTown);
  });
});

describe('ids', () => {
  it('keeps the id of a card when map data is added', () => {
    expect(buildCourses(MAPPED_CLUB, [CARD])[0].id).toBe(buildCourses([], [CARD])[0].id);
  });

  it('keeps the id of a facility that is renamed and mapped', () => {
    const renamedClub = { ...buildFacility('Birch Golf Club'), id: CLUB.id };

    expect(buildCourses([renamedClub, ...buildHoles(OAK)])[0].id).toBe(buildCourses([CLUB])[0].id);
  });
});
