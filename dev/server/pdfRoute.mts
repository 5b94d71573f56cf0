/** Accepts a POST of an HTML document and responds with its PDF. */
export const PDF_ROUTE = '/__pdf';
