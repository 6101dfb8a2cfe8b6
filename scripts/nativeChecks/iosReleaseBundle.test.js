import {describeReleaseBundle} from './describeReleaseBundle';

describeReleaseBundle('ios');
