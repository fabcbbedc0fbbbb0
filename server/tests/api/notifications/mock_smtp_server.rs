use std::{io, sync::Arc};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use crate::support::Recorder;

pub const ACCEPT_REPLY: &str = "250 Queued\r\n";
pub const NO_REPLY: &str = "";
pub const MAIL_FROM: &str = "Virada <alerts@virada.example>";

/// An SMTP server on loopback. It stops with the test's runtime.
pub struct MockSmtpServer {
    pub url: String,
    /// Every message that was transferred, whatever the reply.
    pub messages: Recorder<ReceivedMessage>,
    message_reply: &'static str,
}

#[derive(Clone)]
pub struct ReceivedMessage {
    pub client_port: u16,
    pub source: String,
}

impl MockSmtpServer {
    /// `message_reply` answers the end of each message.
    pub async fn start(message_reply: &'static str) -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Recorder::default(),
            message_reply,
        });
        tokio::spawn(server.clone().accept_connections(listener));
        server
    }

    pub fn list_variables(&self) -> [(&str, &str); 2] {
        [("SMTP_URL", &self.url), ("MAIL_FROM", MAIL_FROM)]
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().serve_connection(stream));
        }
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let client_port = stream.peer_addr()?.port();
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command != "DATA" {
                writer.write_all(b"250 OK\r\n").await?;
                continue;
            }
            writer.write_all(b"354 Continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\r\n";
            }
            self.messages.record_item(ReceivedMessage {
                client_port,
                source,
            });
            writer.write_all(self.message_reply.as_bytes()).await?;
        }
        Ok(())
    }
}

impl ReceivedMessage {
    pub fn parse_source(&self) -> mail_parser::Message<'_> {
        mail_parser::MessageParser::default()
            .parse(&self.source)
            .unwrap()
    }
}
