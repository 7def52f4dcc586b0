import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { AppText } from '../../atoms/AppText';

/** Model output is untrusted: a link becomes its text, and an image becomes its description. */
export class TextOnlyRenderer extends Renderer {
  override text(children: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <AppText key={this.getKey()} selectable variant="paragraph" style={style}>
        {children}
      </AppText>
    );
  }

  override heading(children: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <View key={this.getKey()} accessible role="heading">
        {this.text(children, style)}
      </View>
    );
  }

  override link(children: string | ReactNode[]): ReactNode {
    return this.text(children);
  }

  override image(_uri: string, description = ''): ReactNode {
    return this.text(description);
  }

  override linkImage(_href: string, _imageUri: string, description = ''): ReactNode {
    return this.text(description);
  }

  // The library's table has no key.
  override table(...tableArguments: Parameters<Renderer['table']>): ReactNode {
    return <View key={this.getKey()}>{super.table(...tableArguments)}</View>;
  }
}
