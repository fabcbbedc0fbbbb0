import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslateText } from "../../hooks/translations";
import { spacing } from "../../styles/theme";
import AreaHeader from "../cleanings/AreaHeader";
import PhotoGrid from "../photos/PhotoGrid";
import Card from "../shared/Card";
import CheckRow from "../shared/CheckRow";

const AreaReviewCard = ({ area, timeZone }) => {
  const translateText = useTranslateText();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isFlush>
      <AreaHeader area={area} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded &&
        area.items.map((item) => (
          <CheckRow key={item.id} label={translateText(item.text)} isChecked={item.done} />
        ))}
      {area.photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoGrid photos={area.photos} timeZone={timeZone} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  photos: { padding: spacing.lg, paddingTop: 0 },
});

export default AreaReviewCard;
