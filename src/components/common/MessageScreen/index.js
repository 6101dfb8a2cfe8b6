import Card from '../Card';
import Message from '../Message';
import Screen from '../Screen';
import styles from './style';

/** A screen that holds only one centered Message. */
const MessageScreen = messageProps => (
  <Screen>
    <Card style={styles.card}>
      <Message {...messageProps} />
    </Card>
  </Screen>
);

export default MessageScreen;
