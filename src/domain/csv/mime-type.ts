export const CSV_MIME_TYPE = 'text/csv';
