import {describeReleaseBundle} from './describeReleaseBundle';

describeReleaseBundle('android');
