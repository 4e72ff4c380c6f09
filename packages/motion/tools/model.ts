// `npm run model`
import { ensureModel } from './ensure-model';

ensureModel();
