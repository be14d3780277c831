// This build holds the zone rules of five years either side of its release: 60 kB instead of 750 kB.
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
