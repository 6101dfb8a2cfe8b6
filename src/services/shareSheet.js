import {Share} from 'react-native';

export function createShareSheetService() {
  return {shareText: message => Share.share({message})};
}
