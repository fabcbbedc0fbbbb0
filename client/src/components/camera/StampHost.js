import { createContext, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";
import StampCanvas from "./StampCanvas";

export const StampContext = createContext(null);

/**
 * Provides `stampImage({image, houseName, timeText})`. view-shot captures mounted views only, so
 * each job is drawn behind the whole app, where closing the camera does not interrupt it.
 */
const StampHost = ({ children }) => {
  const [jobs, setJobs] = useState([]);

  const stampImage = useCallback(async (request) => {
    try {
      return await new Promise((resolve, reject) =>
        setJobs((others) => [...others, { ...request, resolve, reject }]),
      );
    } finally {
      setJobs((allJobs) => allJobs.filter((job) => job.image !== request.image));
    }
  }, []);

  return (
    <StampContext value={stampImage}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvases]}>
        {jobs.map((job) => (
          <StampCanvas key={job.image.uri} job={job} />
        ))}
      </View>
      <View style={styles.app}>{children}</View>
    </StampContext>
  );
};

const styles = StyleSheet.create({
  canvases: { overflow: "hidden" },
  app: { flex: 1, backgroundColor: colors.neutral[50] },
});

export default StampHost;
