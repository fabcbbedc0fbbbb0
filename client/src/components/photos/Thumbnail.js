import PhotoImage from "./PhotoImage";

const Thumbnail = ({ photo, size = 56 }) => (
  <PhotoImage photo={photo} style={{ width: size, height: size }} />
);

export default Thumbnail;
