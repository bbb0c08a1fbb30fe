import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

interface Props {
  icon: string;
  title: string;
  message?: string;
  action?: { label: string; icon?: string; onPress: () => void };
  children?: ReactNode;
}

/** Says what to do next, with the button that does it. */
export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} size={64} />
      <Heading variant="title" center>
        {title}
      </Heading>
      {message ? (
        <Text tone="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 32, paddingHorizontal: SPACE.xl },
  message: { maxWidth: 400 },
  action: { marginTop: SPACE.sm },
});
