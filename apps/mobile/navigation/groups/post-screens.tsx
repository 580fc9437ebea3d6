import { OwnPostsScreen } from '../../screens/posts/OwnPostsScreen';
import { PostEditorScreen } from '../../screens/posts/PostEditorScreen';
import { PostScreen } from '../../screens/posts/PostScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const postScreens = (
  <>
    <Stack.Screen name="OwnPosts" component={OwnPostsScreen} />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="PostEditor" component={PostEditorScreen} options={FORM_OPTIONS} />
  </>
);
