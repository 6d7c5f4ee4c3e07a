// Lists whose layout runs on the UI thread. These draw every entry and keep the callbacks.
import { Fragment } from 'react';
import { View } from 'react-native';

function Entries({ data, keyExtractor, renderItem, onDragEnd, testID }) {
  return (
    <View testID={testID} data={data} onDragEnd={onDragEnd}>
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

const Grid = (props) => <Entries testID="sortable" {...props} />;

export const sortables = { __esModule: true, default: { Grid, Handle: View } };
export const carousel = { Carousel: (props) => <Entries testID="pager" {...props} /> };
