import { describe, expect, it } from 'vitest';

import { matchesCourseQuery } from './searchText';
import { serializeCatalog } from '../build/output/catalogWriter';
import { openCatalogFile } from '../node/openCatalogFile';
import { listNames } from '../test/builders';

const COURSES = [
  { name: "The Saint Andrew's Golf Club", town: 'Yonkers, NY', position: [-73.85, 41] },
  {
    name: 'Bethpage State Park (Black)',
    town: 'Farmingdale, NY',
    position: [-73.44, 40.75],
    clubId: 'bethpage',
  },
  {
    name: 'Bethpage State Park (Red)',
    town: 'Farmingdale, NY',
    position: [-73.45, 40.75],
    clubId: 'bethpage',
    isVerified: true,
  },
  { name: 'Lions Municipal', town: 'Austin, TX', position: [-97.78, 30.29] },
  { name: 'Stephen F. Austin Golf Club', town: 'San Felipe, TX', position: [-96.1, 29.8] },
  {
    name: 'La Cañada Country Club',
    town: 'Glendale, CA',
    position: [-118.19, 34.22],
    aliases: ['Los Angeles'],
  },
  { name: 'Stone Bridge', town: 'Rome, GA', position: [-85.2, 34.3] },
  { name: 'Stonebridge Links', town: 'Aurora, IL', position: [-88.25, 41.8] },
  { name: 'Oak Hills', town: 'Albany, OR', position: [-123.1, 44.6] },
  { name: 'Oak Ridge', town: 'Albany, GA', position: [-84.2, 31.6] },
];
const DEFAULTS = {
  aliases: [],
  isVerified: false,
  clubId: null,
  holes: [],
  tees: [],
  encodedGeometry: null,
};
const reader = openCatalogFile(
  serializeCatalog(COURSES.map((course) => ({ ...DEFAULTS, ...course, id: course.name }))),
);

describe('searchCourses', () => {
  it.each([
    ['st andrews', ["The Saint Andrew's Golf Club"]],
    ['SAINT ANDREW’S', ["The Saint Andrew's Golf Club"]],
    ['black bethpage', ['Bethpage State Park (Black)']],
    ['bethpage black golf cou', ['Bethpage State Park (Black)']],
    ['la canada cc', ['La Cañada Country Club']],
    ['los angeles', ['La Cañada Country Club']],
    ['albany oregon', ['Oak Hills']],
    ['stonebridge', ['Stonebridge Links', 'Stone Bridge']],
    ['stone bridge', ['Stone Bridge', 'Stonebridge Links']],
  ])('matches "%s"', async (query, expectedNames) => {
    expect(listNames(await reader.searchCourses({ query, limit: 10 }))).toEqual(expectedNames);
  });

  it.each([
    ['a name above a town', 'austin', 'Stephen F. Austin Golf Club'],
    ['a town with its state code above a name', 'Austin, TX', 'Lions Municipal'],
    ['a town with its state name above a name', 'austin texas', 'Lions Municipal'],
    ['a whole word above a prefix', 'stone', 'Stone Bridge'],
    ['a verified course first', 'bethpage', 'Bethpage State Park (Red)'],
  ])('ranks %s', async (_description, query, expectedName) => {
    expect(listNames(await reader.searchCourses({ query, limit: 1 }))).toEqual([expectedName]);
  });

  it('ranks the nearer of two equal matches first', async () => {
    const results = await reader.searchCourses({
      query: 'oak',
      near: { lat: 33, lng: -84 },
      limit: 10,
    });

    expect(listNames(results)).toEqual(['Oak Ridge', 'Oak Hills']);
  });

  it.each(['', '%', '_', 'b_thpage', 'b%page', '\0', "'; DROP TABLE courses; --"])(
    'matches nothing for %j',
    async (query) => {
      expect(await reader.searchCourses({ query, limit: 10 })).toEqual([]);
    },
  );

  it('accepts a query of thousands of words', async () => {
    expect(await reader.searchCourses({ query: 'oak '.repeat(5000), limit: 10 })).toHaveLength(2);
  });
});

describe('findNearbyCourses', () => {
  it('orders courses by distance', async () => {
    const results = await reader.findNearbyCourses({ position: { lat: 41, lng: -73.8 }, limit: 2 });

    expect(listNames(results)).toEqual([
      "The Saint Andrew's Golf Club",
      'Bethpage State Park (Red)',
    ]);
  });

  it('widens the search until it finds a course', async () => {
    const results = await reader.findNearbyCourses({ position: { lat: 61, lng: -150 }, limit: 1 });

    expect(listNames(results)).toEqual(['Oak Hills']);
  });
});

it('lists the courses of a club', async () => {
  expect(listNames(await reader.listClubCourses('bethpage'))).toEqual([
    'Bethpage State Park (Black)',
    'Bethpage State Park (Red)',
  ]);
});

it('returns null for an unknown course', async () => {
  expect(await reader.getCourse('unknown')).toBeNull();
});

it('returns null for the geometry of an unmapped course', async () => {
  expect(await reader.getCourseGeometry('Oak Hills')).toBeNull();
});

it.each([
  ['pleasant mount', true],
  ['texas', true],
  ['pleasant valley', false],
  ['%', false],
])('applies the query "%s" to a custom course', (query, isMatch) => {
  expect(matchesCourseQuery({ name: 'Mt. Pleasant', town: 'Waco, TX' }, query)).toBe(isMatch);
});
