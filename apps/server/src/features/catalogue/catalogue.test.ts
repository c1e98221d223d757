import { useSite } from '../../../test/site.ts';
import { titleSearchCases } from '../../../test/title-cases.ts';

const site = useSite();

titleSearchCases(site);
