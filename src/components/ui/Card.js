import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Divider() {
  return <View className="h-px bg-surface-muted" />;
}

/** A card with free content. */
export function Card({ className = '', ...props }) {
  return <View className={`gap-3 rounded-card bg-surface p-4 ${className}`} {...props} />;
}

export function HeroCard({ className = '', ...props }) {
  return (
    <View
      className={`gap-3 overflow-hidden rounded-hero bg-hero p-[18px] ${className}`}
      {...props}
    />
  );
}

/** A card of rows, with a divider between each two children. */
export function RowGroup({ children, ...props }) {
  return (
    <View className="overflow-hidden rounded-card bg-surface" {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of what looks like a RowGroup, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const cornerClass = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden bg-surface ${cornerClass}`}>
      {children}
      {/* FlashList ignores a height change of one pixel, so this divider takes no space. */}
      {!isFirst && <View className="absolute inset-x-0 top-0 h-px bg-surface-muted" />}
    </View>
  );
}
