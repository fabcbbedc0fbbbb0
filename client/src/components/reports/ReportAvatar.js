import Avatar from "../shared/Avatar";

const TYPE_AVATARS = {
  damage: { icon: "alert-triangle", tone: "danger" },
  repair: { icon: "tool", tone: "warning" },
};

const ReportAvatar = ({ report: { type, status } }) => {
  const { icon, tone } = TYPE_AVATARS[type];
  return <Avatar icon={icon} tone={status === "resolved" ? "neutral" : tone} />;
};

export default ReportAvatar;
