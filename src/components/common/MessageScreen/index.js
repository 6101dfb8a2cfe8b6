import Message from '../Message';
import Screen from '../Screen';

/** A screen that holds only one Message. `children` are the buttons in its footer. */
const MessageScreen = ({children, ...messageProps}) => (
  <Screen footer={children}>
    <Message {...messageProps} />
  </Screen>
);

export default MessageScreen;
