import { toInstant } from '@/lib/domain/calendar';
import type { Route, RoutePoint } from '@/types/run';

export const GPX_MIME_TYPE = 'application/gpx+xml';

function escapeXmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function formatTrackPoint({ lat, lng, altitudeM, timestampMs }: RoutePoint): string {
  const elevation = altitudeM === null ? '' : `<ele>${Math.round(altitudeM)}</ele>`;
  const time = `<time>${toInstant(timestampMs)}</time>`;
  return `      <trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}">${elevation}${time}</trkpt>`;
}

/** GPX 1.1, with one `trkseg` per section, so that other apps show each pause as a gap. */
export function formatGpx(name: string, route: Route): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Passada" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeXmlText(name)}</name>`,
    '    <type>running</type>',
    ...route
      .filter((section) => section.length > 0)
      .flatMap((section) => ['    <trkseg>', ...section.map(formatTrackPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
