import {z} from 'zod';

import {booleanColumnSchema, insertRow, jsonColumnSchema} from 'database/rows';
import {hazardSchema} from 'domain/hazards/hazard';
import {hazardCoverageSchema, HazardReport} from 'domain/hazards/hazardReport';
import {boundingBoxSchema} from 'domain/map/boundingBox';
import {instantSchema} from 'domain/time/instantSchema';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

const hazardRowSchema = hazardSchema.extend({
  geometry: jsonColumnSchema.pipe(hazardSchema.shape.geometry),
  marker: jsonColumnSchema.pipe(hazardSchema.shape.marker),
  isSummary: booleanColumnSchema,
});

const reportRowSchema = z.object({
  boundingBox: jsonColumnSchema.pipe(boundingBoxSchema),
  coverage: jsonColumnSchema.pipe(hazardCoverageSchema),
  fetchedAt: instantSchema,
});

const SELECT_REPORT_ID = 'SELECT id FROM hazardReport WHERE locationId IS ?';
const FIELD_NAMES = Object.keys(hazardSchema.shape);

// A world view has about a thousand hazards. One statement for each would keep every other query waiting.
const INSERT_HAZARDS = `
  INSERT INTO hazard (reportId, "order", ${FIELD_NAMES.map(name => `"${name}"`).join(', ')})
  SELECT (${SELECT_REPORT_ID}), key, ${FIELD_NAMES.map(name => `value ->> '${name}'`).join(', ')} FROM json_each(?)`;

/** A null `locationId` selects the map's report. A report with a corrupt hazard counts as missing, not as one without that hazard. */
export const findHazardReport = async (transaction: SqlExecutor, locationId: string | null): Promise<HazardReport | null> => {
  const reportRows = await transaction.queryRows('SELECT * FROM hazardReport WHERE locationId IS ?', [locationId]);
  const hazardRows = await transaction.queryRows(`SELECT * FROM hazard WHERE reportId = (${SELECT_REPORT_ID}) ORDER BY "order"`, [
    locationId,
  ]);
  const [report] = parseValidItems(reportRowSchema, reportRows);
  const hazards = parseValidItems(hazardRowSchema, hazardRows);
  return report && hazards.length === hazardRows.length ? {...report, hazards} : null;
};

export const replaceHazardReport = async (transaction: SqlExecutor, locationId: string | null, report: HazardReport): Promise<void> => {
  await transaction.runStatement('DELETE FROM hazardReport WHERE locationId IS ?', [locationId]);
  await insertRow(transaction, 'hazardReport', {
    locationId,
    boundingBox: JSON.stringify(report.boundingBox),
    coverage: JSON.stringify(report.coverage),
    fetchedAt: report.fetchedAt,
  });
  await transaction.runStatement(INSERT_HAZARDS, [locationId, JSON.stringify(report.hazards)]);
};
