import { readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import type { City } from './cities.repository.js';

export interface CityRecord extends City {
  alternateNames: string[];
}

const CITY_FILE_URL = new URL('../../data/cities/cities.tsv.br', import.meta.url);

function formatLine(city: CityRecord): string {
  const { geoId, name, region, regionCode, countryCode, lat, lng, population } = city;
  const columns = [geoId, name, region, regionCode, countryCode, lat, lng, population];
  return [...columns, ...city.alternateNames].join('\t');
}

function parseLine(line: string): CityRecord {
  const [
    geoId,
    name = '',
    region,
    regionCode = '',
    countryCode = '',
    lat,
    lng,
    population,
    ...alternateNames
  ] = line.split('\t');
  return {
    geoId: Number(geoId),
    name,
    region: region || null,
    regionCode,
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    alternateNames,
  };
}

export async function readCityFile(): Promise<CityRecord[]> {
  const text = brotliDecompressSync(await readFile(CITY_FILE_URL)).toString();
  return text.split('\n').map(parseLine);
}

export async function writeCityFile(cities: CityRecord[]): Promise<void> {
  await writeFile(CITY_FILE_URL, brotliCompressSync(cities.map(formatLine).join('\n')));
}
