import {
  confirmBarcode,
  dismissBarcode,
  listBarcodeQuestions,
  lookUpBarcode,
  nameBarcode,
} from '@swapshelf/contracts/barcodes';
import type { Api } from '../../platform/http/api.ts';
import type { BarcodesService } from './barcodes.service.ts';

export function barcodeRoutes(api: Api, barcodes: BarcodesService) {
  api.route(lookUpBarcode, ({ params, viewer }) => barcodes.lookUp(params.barcode, viewer?.id));
  api.route(nameBarcode, ({ params, viewer, body }) =>
    barcodes.name(viewer.id, params.barcode, body),
  );
  api.route(listBarcodeQuestions, ({ query }) => barcodes.questions(query.cursor));
  api.route(confirmBarcode, ({ params, body }) => barcodes.confirm(params.barcode, body));
  api.route(dismissBarcode, ({ params }) => barcodes.dismiss(params.barcode));
}
