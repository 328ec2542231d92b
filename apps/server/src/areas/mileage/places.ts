import { foldedWords } from '@haler/core';
import { straightKm, type Position } from '@haler/core/mileage';
import rows from './czech-places.json' with { type: 'json' };

const key = (name: string) => foldedWords(name).join(' ');
const NEAR_KM = 8;

/** Largest first. A name that several places share has a nearby town in brackets. */
const PLACES = (rows.places as [string, number, number, ...string[]][]).map(
  ([name, latitude, longitude, ...otherNames]) => ({
    name,
    latitude,
    longitude,
    keys: [name, name.replace(/ \(.*/, ''), ...otherNames].map(key),
  }),
);

export function searchPlaces(typed: string): string[] {
  const start = key(typed);
  return start
    ? PLACES.filter(place => place.keys.some(one => one.startsWith(start)))
        .slice(0, 6)
        .map(place => place.name)
    : [];
}

/** Also finds the town in an address such as "Lipová 4, 602 00 Brno". */
export function findPlace(typed: string) {
  const towns = typed
    .split(',')
    .reverse()
    .map(part => part.replace(/\d+/g, ''));
  return [typed, ...towns]
    .map(key)
    .map(wanted => PLACES.find(place => place.keys.includes(wanted)))
    .find(Boolean);
}

export function nearestPlace(position: Position): string | null {
  const [nearest] = PLACES.map(place => ({
    name: place.name,
    km: straightKm(place, position),
  })).sort((a, b) => a.km - b.km);
  return nearest && nearest.km <= NEAR_KM ? nearest.name : null;
}
